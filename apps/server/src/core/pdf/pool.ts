import { SECOND } from '@safety/domain';
import { ProcessPool } from '../process-pool';
import type { PdfDocument, Rendered, WorkerAnswer } from './document';

export class Pool extends ProcessPool<PdfDocument, WorkerAnswer> {
  constructor(size: number) {
    super(size, {
      name: 'pdf-worker',
      besideUrl: import.meta.url,
      // The app gives up on a download that is silent for a minute.
      timeLimitMs: 50 * SECOND,
      serialization: 'advanced',
    });
  }

  async render(document: PdfDocument, signal?: AbortSignal): Promise<Rendered> {
    const answer = await this.ask(document, { signal });
    if ('error' in answer) throw new Error(answer.error);
    return answer;
  }
}
