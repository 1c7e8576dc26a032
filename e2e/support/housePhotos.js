import path from 'node:path';
import { serverDirectory } from '../../dev/tools/settings.cjs';

export const FRONT_PHOTO_PATH = path.join(serverDirectory, 'dev/houses/demo_house_1.jpg');
export const ANGLED_PHOTO_PATH = path.join(serverDirectory, 'dev/houses/demo_house_2.jpg');
