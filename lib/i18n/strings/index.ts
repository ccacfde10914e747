import { camera } from './camera';
import { common } from './common';
import { crop } from './crop';
import { device } from './device';
import { documents } from './documents';
import { edit } from './edit';
import { enhance } from './enhance';
import { imaging } from './imaging';
import { notes } from './notes';
import { ocr } from './ocr';
import { organise } from './organise';
import { pdf } from './pdf';
import { scan } from './scan';
import { settings } from './settings';
import { sharing } from './sharing';
import { text } from './text';
import { tools } from './tools';
import { wallet } from './wallet';

export const STRINGS = {
  ...camera,
  ...common,
  ...crop,
  ...device,
  ...documents,
  ...edit,
  ...enhance,
  ...imaging,
  ...notes,
  ...ocr,
  ...organise,
  ...pdf,
  ...scan,
  ...settings,
  ...sharing,
  ...text,
  ...tools,
  ...wallet,
} as const;
