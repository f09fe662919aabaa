import { backup } from './backup';
import { circuits } from './circuits';
import { common } from './common';
import { editor } from './editor';
import { evidence } from './evidence';
import { handover } from './handover';
import { links } from './links';
import { qa } from './qa';
import { readings } from './readings';
import { records } from './records';
import { report } from './report';
import { settings } from './settings';
import { terms } from './terms';

export const en = {
  backup,
  circuits,
  common,
  editor,
  evidence,
  handover,
  links,
  qa,
  readings,
  records,
  report,
  settings,
  terms,
} as const;
