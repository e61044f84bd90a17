import type { ReactElement, ReactNode } from 'react';
import { getFileType } from '../../components/attachments/fileTypes';
import { Card, IconTile, ListRow } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';

interface FileCardProps {
  file: { fileName: string; mime: string; sizeBytes: number | null };
  preview?: ReactNode;
  onPress?: () => void;
}

export function FileCard({ file, preview, onPress }: FileCardProps): ReactElement {
  const { formatFileSize } = useFormatters();
  const { icon, tone } = getFileType(file);
  return (
    <Card>
      {preview}
      <ListRow
        title={file.fileName}
        subtitle={file.sizeBytes === null ? undefined : formatFileSize(file.sizeBytes)}
        leading={<IconTile icon={icon} tone={tone} />}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </Card>
  );
}
