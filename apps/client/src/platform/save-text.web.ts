import { saveFile } from './save-file.web';

export function saveText(title: string, text: string): Promise<void> {
  return saveFile(`${title}.txt`, 'text/plain', new Blob([text]).stream());
}
