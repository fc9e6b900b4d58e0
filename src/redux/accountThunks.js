export const signOut =
  () =>
  (dispatch, getState, { session, account }) =>
    session.signOut(account)

export const expireSession =
  () =>
  (dispatch, getState, { session, account }) =>
    session.expire(account)

export const eraseLocalData =
  () =>
  (dispatch, getState, { session, account }) =>
    session.erase(account)

/** The phone's data goes only once the server has confirmed. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { api, token }) => {
    await api.deleteAccount(await token.read())
    await dispatch(eraseLocalData())
  }

export const getUser =
  () =>
  (dispatch, getState, { user }) =>
    user
