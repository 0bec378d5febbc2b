import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import { exportTable } from '../services/tables/export-table';
import { importTable } from '../services/tables/import-table';
import { getImportProgress } from '../services/tables/progress';

export const tableRoutes: Route[] = [
  route(endpoints.importTable, ({ context, actor, body, locale, signal }) =>
    importTable(context, actor, body, { locale, stopping: signal }),
  ),
  route(endpoints.getImportProgress, ({ context, actor }) =>
    getImportProgress(context.db, actor.salonId),
  ),
  route(endpoints.exportTable, ({ context, actor, query, locale }) =>
    exportTable(context, actor.salonId, { ...query, locale }),
  ),
];
