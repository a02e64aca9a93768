export const DocumentsToSign = (): null => null;
