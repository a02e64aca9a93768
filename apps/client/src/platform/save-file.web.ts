export async function saveFile(
  name: string,
  type: string,
  bytes: ReadableStream<Uint8Array>,
): Promise<void> {
  // Unlike Response, a pipe fails with the stream's own error, which says what went wrong.
  const parts: Blob[] = [];
  await bytes.pipeTo(
    new WritableStream({ write: (chunk) => void parts.push(new Blob([chunk.slice()])) }),
  );
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type }));
  link.download = name;
  link.click();
  // Safari reads the address only once the person has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
