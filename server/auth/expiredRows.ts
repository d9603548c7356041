import type { Pool } from 'pg';
import { SESSION_IDLE_LIFETIME } from './sessions';

export async function deleteExpiredRows(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await pool.query("DELETE FROM code_requests WHERE requested_at < now() - interval '1 day'");
  await pool.query('DELETE FROM sessions WHERE last_used_at < now() - $1::interval', [
    SESSION_IDLE_LIFETIME,
  ]);
}
