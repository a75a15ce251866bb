import { runScript } from './stack/processes';
import { exportWeb } from './stack/web';

runScript(exportWeb);
