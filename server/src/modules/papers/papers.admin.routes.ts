import { editorAdminRoutes } from './editor/editor.admin.routes.ts';
import { questionAdminRoutes } from './editor/questions.admin.routes.ts';
import { exportAdminRoutes } from './export/export.admin.routes.ts';
import { imageAdminRoutes } from './images/images.admin.routes.ts';
import { importAdminRoutes } from './import/import.admin.routes.ts';

export const paperAdminRoutes = [
  ...editorAdminRoutes,
  ...questionAdminRoutes,
  ...imageAdminRoutes,
  ...importAdminRoutes,
  ...exportAdminRoutes,
];
