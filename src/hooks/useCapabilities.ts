import type { Capabilities } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

export function useCapabilities(): UseQueryResult<Capabilities> {
  const { api } = useServices();
  return useQuery({ queryKey: ["capabilities"], queryFn: () => api.getCapabilities() });
}
