/** What an entry point hands to the helper app. */
export interface Device {
  /** Null in a build with no server. */
  apiUrl: string | null;
  /** What the teacher sees beside Approve. */
  name: string;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
}
