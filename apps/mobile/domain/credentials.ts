import { AuthSession } from "@stillmere/shared/schemas";
import { differenceInDays } from "date-fns/differenceInDays";
import type * as z from "zod";
import { getCurrentTimestamp, timestampSchema } from "./timestamp";

const TOKEN_REFRESH_AGE_DAYS = 7;

export const credentialsSchema = AuthSession.extend({ issuedAt: timestampSchema });

export type Credentials = z.infer<typeof credentialsSchema>;

export function createCredentials(session: AuthSession): Credentials {
  return { ...session, issuedAt: getCurrentTimestamp() };
}

export function isTokenRefreshDue(credentials: Credentials, now: Date): boolean {
  return differenceInDays(now, credentials.issuedAt) >= TOKEN_REFRESH_AGE_DAYS;
}
