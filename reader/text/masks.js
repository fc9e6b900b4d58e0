import { anyOf, regex } from './patterns.js'
import { rule } from './rewrite.js'
import { MONTH, WEEKDAY } from './vocabulary.js'

const LABEL =
  anyOf(`room, rm, flat, apt, apartment, suite, unit, gate, platform, terminal, floor, level, seat, row,
  page, pages, chapter, chapters, section, exercise, exercises, question, questions, slide, slides, step, part,
  episode, season, version, ver, issue, ticket, bug, pr, number, route, size, grade, sprint, phase, ratio,
  score, verse, psalm, ext, pin, code, model, ios, python, node, windows`)

const NOT_A_CLOCK_OR_DATE = String.raw`(?![\d:/]|[.h]\d| ?[ap]\.?m\b| o'? ?clock|st|nd|rd|th|-\d| ?ish
  | ${MONTH}\b(?! \d\d?\b(?!:| ?[ap]m))| (?:minutes|hours|days|weeks|${WEEKDAY}'s))`

/** Hides numbers that are no date, so that no parser can take them for one. They stay in the title. */
export const maskRules = [
  rule(/[$£€#] ?\d[\d.,]*(?<![.,])|\bv\d[\d.]*(?<!\.)|\b\d{1,6}(?:\.\d+)? ?[%€]/, 'number'),
  rule(
    /\b(?:24\/7|50\/50|20\/20|7[ -]11(?! ?[ap]m)|9 to 5 job|1[ :-](?:(?:on|to)[ -])?1(?![\w:-]))\b/,
    'number',
  ),
  rule(/\b(?:\d{3}[ -])?\d{3}-\d{4}\b|\b0\d{2,4} \d{3,6}\b/, 'number'),
  rule(
    /(?<=\b(?:flight|bus|order|invoice|po) (?:[a-z]{2} )?)(?<! (?:at|by|on|in|is|to) )\d{3,4}\b/,
    'number',
  ),
  rule(regex`(?<=\b${LABEL} )\d+(?:-\d+)?${NOT_A_CLOCK_OR_DATE}`, 'number'),
  rule(
    /(?<=\b(?:version|section|chapter|ratio|score|psalm|verse|ios|python|release|rated|flat|unit|apt) )\d+(?:[.:/]\d+)+\b/,
    'number',
  ),
  rule(/(?<=\b(?:read|study|memori[sz]e) (?:john|luke|mark|matthew|romans|genesis) )\d+:\d+\b/, 'number'),
]
