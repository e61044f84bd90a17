import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface FileType {
  viewer: 'image' | 'pdf' | 'external';
  icon: IconName;
  tone: Tone;
}

/** Each pattern is tested against "<MIME type> <file name>", since some sources give no useful type. */
const FILE_TYPES: [RegExp, FileType][] = [
  [
    /^image\/(jpeg|png|gif|webp) |\.(jpe?g|png)$/i,
    { viewer: 'image', icon: 'image-outline', tone: 'violet' },
  ],
  [/^application\/pdf |\.pdf$/i, { viewer: 'pdf', icon: 'document-text-outline', tone: 'red' }],
  [/\.(xlsx?|ods|csv)$/i, { viewer: 'external', icon: 'grid-outline', tone: 'green' }],
  [/\.(docx?|odt|rtf|txt)$/i, { viewer: 'external', icon: 'reader-outline', tone: 'blue' }],
  [/^(audio|video)\//, { viewer: 'external', icon: 'play-circle-outline', tone: 'cyan' }],
];

const OTHER_FILE_TYPE: FileType = { viewer: 'external', icon: 'document-outline', tone: 'gray' };

export function getFileType({ mime, fileName }: { mime: string; fileName: string }): FileType {
  return (
    FILE_TYPES.find(([pattern]) => pattern.test(`${mime} ${fileName}`))?.[1] ?? OTHER_FILE_TYPE
  );
}
