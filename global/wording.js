import dayjs from 'dayjs';

export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const dateAndTime = (moment) => dayjs(moment).format('D MMM YYYY, HH:mm');

export const photoLabel = ({ source, importedAt, favourite }) =>
  `${source === 'scan' ? 'Scanned page' : 'Photo'}, ${dateAndTime(importedAt)}${favourite ? ', favourite' : ''}`;

export function byteSize(bytes) {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(2)} GB`;
  return bytes >= 1e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${Math.round(bytes / 1e3)} kB`;
}

export const LOCKED_NOTICE = 'Moved to the Locked folder. An original in your gallery stays there.';
