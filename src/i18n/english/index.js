import account from './account'
import answers from './answers'
import capture from './capture'
import common from './common'
import detail from './detail'
import lists from './lists'
import notifications from './notifications'
import repeat from './repeat'
import rounds from './rounds'
import settings from './settings'
import storage from './storage'

export default {
  ...account,
  ...answers,
  ...capture,
  ...common,
  ...detail,
  ...lists,
  ...notifications,
  ...repeat,
  ...rounds,
  ...settings,
  ...storage,
}
