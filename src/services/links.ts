export interface LinksService {
  /** Rejects when no installed app handles the URL. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the share sheet. Closing it without sharing is not an error. */
  shareText(content: { title: string; text: string }): Promise<void>;
}
