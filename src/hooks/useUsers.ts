import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DirectoryUser, User } from '../api/generated';
import { getCurrentUser, getUserDirectory } from '../repositories/users';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCurrentUser(): UseQueryResult<User> {
  return useDatabaseQuery({ queryKey: ['currentUser'], tables: ['profile'], read: getCurrentUser });
}

export function useHasRight(right: string): boolean {
  return useCurrentUser().data?.rights.includes(right) ?? false;
}

export function useUserDirectory(): UseQueryResult<DirectoryUser[]> {
  return useDatabaseQuery({
    queryKey: ['userDirectory'],
    tables: ['directory_users'],
    read: getUserDirectory,
  });
}

/** Returns a function that gives a user's display name, or '' while the directory loads. */
export function useUserName(): (userId: string) => string {
  const { t } = useTranslation();
  const { data: names } = useDatabaseQuery({
    queryKey: ['userNames'],
    tables: ['directory_users'],
    read: async database =>
      new Map((await getUserDirectory(database)).map(user => [user.id, user.displayName])),
  });
  return userId => (names ? (names.get(userId) ?? t('unknownUser')) : '');
}
