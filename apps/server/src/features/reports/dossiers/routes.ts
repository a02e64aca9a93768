import {
  getAuditPackProgress,
  getLoneSessionPdf,
  getSubmissionPdf,
  getTrainingRecordPdf,
  makeAuditPack,
  sizeAuditPack,
  type PackScope,
} from '@safety/contract';
import type { CallerContext } from '../../../core/context';
import { notFound } from '../../../core/http/refusals';
import { route, type Download, type Route } from '../../../core/http/route';
import { renderPdf } from '../../../core/pdf';
import { documentOf, sourceFiles, type Dossier } from './dossier';
import { choose } from './pack/choice';
import { sizeOf } from './pack/size';
import { startPack } from './pack/start';
import { startPrinting, type Printing } from './printing';
import { sessionDossier } from './records/session';
import { submissionDossier } from './records/submission';
import { trainingDossier } from './records/training';

const pdfOf =
  (read: (printing: Printing, id: string) => Promise<Dossier>) =>
  async (context: CallerContext, { params }: { params: { id: string } }): Promise<Download> => {
    const printing = await startPrinting(context);
    const dossier = await read(printing, params.id);
    return renderPdf(documentOf(printing, dossier, await sourceFiles(printing, dossier)));
  };

/** A person's own pack is theirs to take away, so it is read with a worker's rights, whatever their role. */
const readerOf = (context: CallerContext, { of }: PackScope): CallerContext =>
  of === 'me' ? { ...context, caller: { ...context.caller, role: 'worker' } } : context;

export const dossierRoutes: Route[] = [
  route(getSubmissionPdf, pdfOf(submissionDossier)),
  route(getTrainingRecordPdf, pdfOf(trainingDossier)),
  route(getLoneSessionPdf, pdfOf(sessionDossier)),

  route(sizeAuditPack, async (context, { body }) =>
    sizeOf(context, body, await choose(readerOf(context, body), body)),
  ),
  route(makeAuditPack, (context, { params, body }) =>
    startPack(readerOf(context, body), params.id, body),
  ),
  route(getAuditPackProgress, ({ db, orgId, caller }, { params: { id } }) =>
    db
      .selectFrom('auditPacks')
      .selectAll()
      .where((eb) => eb.and({ orgId, id, userId: caller.id }))
      .executeTakeFirstOrThrow(notFound),
  ),
];
