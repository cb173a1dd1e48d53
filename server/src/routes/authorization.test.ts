import {
  buildSnapshotRequest,
  createTestUnit,
} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

const CALLER_FACTORIES = {
  anonymous: api => api.anonymous,
  nonMember: api => api.registerUser(),
  member: (_api, unit) => unit.addSharingMember(),
  commander: (_api, unit) => unit.addCommander(),
  owner: (_api, unit) => unit.owner,
  otherUnitCommander: async api => (await createTestUnit(api)).owner,
  async removedMember(_api, unit) {
    const user = await unit.addCommander();
    await unit.owner.fetchBody('DELETE', `${unit.path}/members/${user.userId}`);
    return user;
  },
};

/** The columns are in the order of CALLER_FACTORIES. `{userId}` is another member of the unit. */
// prettier-ignore
const EXPECTED_STATUSES = {
  'GET /health':                             [200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':                       [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/register':                     [201, 201, 201, 201, 201, 201, 201],
  'POST /auth/login':                        [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/recover':                      [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/logout':                       [401, 204, 204, 204, 204, 204, 204],
  'PUT /account/password':                   [401, 204, 204, 204, 204, 204, 204],
  'POST /account/recovery-code':             [401, 200, 200, 200, 200, 200, 200],
  'DELETE /account':                         [401, 204, 204, 204, 204, 204, 204],
  'POST /sync/push':                         [401, 200, 200, 200, 200, 200, 200],
  'GET /sync/pull':                          [401, 200, 200, 200, 200, 200, 200],
  'GET /flights':                            [401, 200, 200, 200, 200, 200, 200],
  'GET /flights?userId={userId}':            [401, 403, 403, 403, 403, 403, 403],
  'POST /units':                             [401, 201, 409, 409, 409, 409, 201],
  'POST /units/join':                        [401, 200, 409, 409, 409, 409, 200],
  'GET /units/membership':                   [401, 404, 200, 200, 200, 200, 404],
  'PATCH /units/membership':                 [401, 404, 200, 200, 200, 200, 404],
  'DELETE /units/membership':                [401, 404, 204, 204, 409, 204, 404],
  'PUT /units/snapshot':                     [401, 404, 204, 409, 409, 409, 404],
  'DELETE /units/snapshot':                  [401, 204, 204, 204, 204, 204, 204],
  'GET /units/{unitId}/board':               [401, 403, 403, 200, 200, 403, 403],
  'GET /units/{unitId}/members':             [401, 403, 403, 200, 200, 403, 403],
  'PATCH /units/{unitId}/members/{userId}':  [401, 403, 403, 403, 204, 403, 403],
  'DELETE /units/{unitId}/members/{userId}': [401, 403, 403, 403, 204, 403, 403],
  'POST /units/{unitId}/join-code':          [401, 403, 403, 403, 200, 403, 403],
  'PUT /units/{unitId}/owner':               [401, 403, 403, 403, 204, 403, 403],
  'DELETE /units/{unitId}':                  [401, 403, 403, 403, 204, 403, 403],
};

function buildBodiesByRoute(unit, {userId, email, password, recoveryCode}) {
  const newPassword = 'replacement password';
  return {
    'POST /auth/register': {email: `new-${email}`, password},
    'POST /auth/login': {email, password},
    'POST /auth/recover': {email, recoveryCode, newPassword},
    'PUT /account/password': {password, newPassword},
    'POST /account/recovery-code': {password},
    'DELETE /account': {password},
    'POST /sync/push': {changes: []},
    'POST /units': {name: 'B Company'},
    'POST /units/join': {code: unit.joinCode},
    'PATCH /units/membership': {shareStatus: true},
    'PUT /units/snapshot': buildSnapshotRequest(),
    'PATCH /units/{unitId}/members/{userId}': {role: 'commander'},
    'PUT /units/{unitId}/owner': {userId},
  };
}

describeApiContract('authorization', api => {
  async function fetchStatusCode(route, createCaller) {
    const unit = await createTestUnit(api);
    const otherMember = await unit.addMember();
    const caller = await createCaller(api, unit);
    const [method, url] = route
      .replace('{unitId}', unit.id)
      .replace('{userId}', otherMember.userId)
      .split(' ');
    const body = buildBodiesByRoute(unit, otherMember)[route];
    return (await caller.sendRequest(method, url, body)).statusCode;
  }

  it('has a row for every route', async () => {
    const {paths} = await api.anonymous.fetchBody('GET', '/openapi.json');
    const servedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );

    const testedRoutes = Object.keys(EXPECTED_STATUSES).map(
      route => route.split('?')[0],
    );

    expect(new Set(testedRoutes)).toEqual(new Set(servedRoutes));
  });

  it.each(Object.entries(EXPECTED_STATUSES))(
    'responds to %s with %j',
    async (route, expectedStatuses) => {
      const statuses = await Promise.all(
        Object.values(CALLER_FACTORIES).map(createCaller =>
          fetchStatusCode(route, createCaller),
        ),
      );

      expect(statuses).toEqual(expectedStatuses);
    },
  );
});
