import type { UseQueryResult } from "@tanstack/react-query";
import { listPlanEntries } from "../db/supportPlanEntries";
import type { SupportPlanEntry } from "../domain/support/supportPlan";
import {
  type PlanEntryInput,
  removePlanEntry,
  savePlanEntry,
} from "../services/support/supportPlan";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useSupportPlan(): UseQueryResult<SupportPlanEntry[]> {
  return useDatabaseQuery({
    queryKey: ["supportPlan"],
    tables: ["supportPlanEntries"],
    read: listPlanEntries,
  });
}

export function useSavePlanEntry(): Mutation<PlanEntryInput> {
  return useAccountMutation(savePlanEntry);
}

export function useRemovePlanEntry(): Mutation<string> {
  return useAccountMutation(removePlanEntry);
}
