import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/ui';

/** The server's limit. */
const MAX_COMMENT_LENGTH = 2000;

export function CommentField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const { t } = useTranslation('workflow');
  return (
    <TextField {...props} label={t('comment.label')} multiline maxLength={MAX_COMMENT_LENGTH} />
  );
}
