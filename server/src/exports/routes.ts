import { Readable } from 'node:stream';
import type { Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { HOUR_MS } from '../time';
import { resultsAsCsv } from './csv';
import { resultsAsFhir } from './fhir';
import { readRecord } from './read';

const DOWNLOADS_PER_USER = { name: 'downloadsPerUser', max: 300, windowMs: HOUR_MS };

const FILES = {
  csv: { name: 'results.csv', type: 'text/csv; charset=utf-8' },
  fhir: { name: 'results.json', type: 'application/fhir+json; charset=utf-8' },
};

export function exportRoutes(api: Api): void {
  api.handle('downloadResults', async ({ caller, data, params: { id }, query: { format }, reply, now }) => {
    await enforceLimit(api.services, DOWNLOADS_PER_USER, caller.userId);
    const record = await readRecord(data, id, now);
    reply.type(FILES[format].type).header('content-disposition', `attachment; filename="${FILES[format].name}"`);
    const parts = format === 'csv' ? resultsAsCsv(record) : resultsAsFhir(record, api.services.publicUrl, now);
    return Readable.from(parts, { objectMode: false });
  });
}
