import { idParams } from '@club/domain/common/schemas';
import { importOptions, importPreview, importProgress } from '@club/domain/member-import/schemas';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { readUpload } from '../../core/http/upload';
import { LARGEST_FILE_MB } from './read-file';
import { forgetOldUploads, loadProgress, previewUpload, runImport, startImport, storeUpload } from './uploads';

function routes(api: Api): void {
  api.post(
    '/api/member-imports',
    { summary: 'Upload a member list; the body is a CSV or XLSX file', access: 'manager', reply: importProgress },
    async (call, { request }) => storeUpload(call, await readUpload(request, LARGEST_FILE_MB)),
  );
  api.post(
    '/api/member-imports/:id/preview',
    {
      summary: 'What importing it would do',
      access: 'manager',
      params: idParams,
      body: importOptions,
      reply: importPreview,
    },
    (call, { params, body }) => previewUpload(call, params.id, body),
  );
  api.post(
    '/api/member-imports/:id/run',
    { summary: 'Start importing it', access: 'manager', params: idParams, body: importOptions, reply: importProgress },
    (call, { params, body }) => startImport(call, params.id, body),
  );
  api.get(
    '/api/member-imports/:id',
    { summary: 'How far the import is', access: 'manager', params: idParams, reply: importProgress },
    (call, { params }) => loadProgress(call, params.id),
  );
}

export const memberImportFeature: Feature = {
  name: 'member-import',
  routes,
  jobs: [runImport],
  daily: { forgetOldUploads },
};
