import { runCommand } from '@/scripts/support/command';

import { exportWeb } from './exportWeb';

runCommand(async () => exportWeb());
