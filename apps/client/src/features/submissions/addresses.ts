export const SUBMISSIONS = '/submissions';

export const newFormHref = (templateId: string): string =>
  `/submissions/new?templateId=${templateId}`;
export const draftHref = (id: string): string => `/submissions/new?draft=${id}`;
export const submissionHref = (id: string): string => `/submissions?id=${id}`;
export const fileHref = (key: string): string => `/submissions/files/${key}`;
