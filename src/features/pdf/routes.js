import { ROUTES } from '../../navigation/routeNames';
import { PdfScreen } from './screens/PdfScreen';

export const pdfRoute = { name: ROUTES.Pdf, component: PdfScreen };
