/**
 * Selects the records of the user whose id is `$1`. The subquery hides the id from the planner,
 * which would estimate one row for a new user and then scan all of that user's rows.
 */
export const USER_CONDITION = 'user_id = (SELECT $1::uuid)';
