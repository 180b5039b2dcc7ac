import {
  accountEndpoints,
  organisationEndpoints,
  type EndpointResponse,
  type Organisation,
  type OrganisationMember,
} from '@deckle/shared';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { userUpdated } from '../store/actions';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import { useSyncedMutation, type BodyMutation, type Mutation } from './mutations';

const ORGANISATION_KEY = ['organisation'];
const MEMBER_RESULT_LIMIT = 100;

export function useOrganisation(): UseQueryResult<EndpointResponse<typeof organisationEndpoints.getOrganisation>> {
  return useQuery({
    queryKey: ORGANISATION_KEY,
    queryFn: ({ signal }) => callApi(organisationEndpoints.getOrganisation, { signal }),
  });
}

export function useOrganisationMembers(searchText: string): UseQueryResult<OrganisationMember[]> {
  const query = { q: searchText.trim() || undefined, limit: MEMBER_RESULT_LIMIT };
  return useQuery({
    queryKey: [...ORGANISATION_KEY, 'members', query],
    queryFn: async ({ signal }) =>
      (await callApi(organisationEndpoints.listOrganisationMembers, { query, signal })).items,
    placeholderData: keepPreviousData,
  });
}

/** A mutation that changes the user's `orgId`. */
function useMembershipMutation<Variables, Result>(
  changeMembership: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const { store } = useDataLayer();
  return useSyncedMutation(async (variables) => {
    const result = await changeMembership(variables);
    store.dispatch(userUpdated(await callApi(accountEndpoints.getAccount)));
    return result;
  }, ORGANISATION_KEY);
}

export function useJoinOrganisation(): BodyMutation<typeof organisationEndpoints.joinOrganisation, Organisation> {
  return useMembershipMutation((body) => callApi(organisationEndpoints.joinOrganisation, { body }));
}

export function useLeaveOrganisation(): Mutation {
  return useMembershipMutation(() => callApi(organisationEndpoints.leaveOrganisation));
}
