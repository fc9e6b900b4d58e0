import { anyOf, wordSet } from '../text/patterns.js'

/** Verbs that tasks commonly start with. */
export const TASK_VERBS =
  wordSet(`add answer apply approve arrange ask attend babysit bake book brief bring build buy call cancel
  catch change charge chase check clean clear close collect come complete confirm congratulate contact cook
  create deliver deploy do draft drink drive drop eat edit email feed fetch file fill find finalize finish fix
  fly follow forward get give go grab hand have help host install introduce invite join keep leave lend let
  lock look mail make mark meet message move mow nudge open order organise organize pack pay phone pick ping
  plan play post practise prep prepare present print publish put read record refill register remember remind
  renew repair reply reschedule reserve respond return review ring run schedule see sell send set share ship
  show sign sleep sort speak start stop study submit switch take talk teach tell text thank tidy transfer treat
  try turn txt update upload visit wake walk wash watch water wish wrap write
  e-mail qa whatsapp`)

export const TASK_VERB = anyOf([...TASK_VERBS].join(', '))
