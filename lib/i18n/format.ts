import dayjs from 'dayjs';
import prettyBytes from 'pretty-bytes';

import { say } from './index';

export const formatPageCount = (count: number) =>
  count === 1 ? say('common.onePage') : say('common.pages', { count });

export const formatSize = (bytes: number) => prettyBytes(bytes);

export const formatDate = (time: number) => dayjs(time).format('D MMM YYYY');

export const formatTime = (time: number) => dayjs(time).format('D MMM YYYY, HH:mm');

export const formatDetails = (...details: (string | false)[]) => details.filter(Boolean).join(' · ');

export const formatNames = (names: string[]) =>
  names.map((name) => say('common.quoted', { name })).join(', ');
