/** Times are epoch milliseconds. Secrets that users hold are stored only as hashes. */
export interface Tables {
  secrets: { name: string; value: string };
  users: { id: string; email: string; created_at: number };
  sign_in_codes: { email: string; code_hash: string; expires_at: number; tries: number };
  sessions: { token_hash: string; previous_hash: string | null; user_id: string; expires_at: number };
  /** `track_ids` is a JSON list. */
  access_codes: { code_hash: string; track_ids: string; redeem_by: number | null; redeemed_at: number | null };
  entitlements: {
    code_hash: string;
    user_id: string;
    masked_code: string;
    track_ids: string;
    activated_at: number;
    expires_at: number | null;
  };
  /** `entry` and `body` are the catalog entry and the pack, as JSON. */
  packs: { track_id: string; version: number; source_hash: string; entry: string; body: string };
}
