import {
  getFactorMismatch,
  getMonthName,
  getRegionName,
  parseNumber,
  type FactorMatch,
} from '@scopebook/emissions'
import type { Format } from '@/lib/format/use-format'
import type { ChoiceQuestion, Mapping } from './import-types'

export type AnswerOption = ({ title: string; subtitle: string } | { match: FactorMatch }) & {
  isChosen: (answers: Mapping) => boolean
  choose: (answers: Mapping) => Mapping
}

export interface Prompt {
  key: string
  title: string
  detail: string
  options: AnswerOption[]
}

function bindField<Field extends keyof Mapping>(field: Field, value: Mapping[Field]) {
  return {
    isChosen: (answers: Mapping) => answers[field] === value,
    choose: (answers: Mapping) => ({ ...answers, [field]: value }),
  }
}

function listDateOptions(value: string): AnswerOption[] {
  const [first = 1, second = 1] = (value.match(/\d+/g) ?? []).map(Number)
  return [
    {
      title: `${first} ${getMonthName(second)}`,
      subtitle: 'The day comes first',
      ...bindField('dateOrder', 'day_first'),
    },
    {
      title: `${second} ${getMonthName(first)}`,
      subtitle: 'The month comes first',
      ...bindField('dateOrder', 'month_first'),
    },
  ]
}

/** Each reading is put in words, since its digits would be as ambiguous as the cell. */
function listNumberOptions(value: string, { formatExact }: Format): AnswerOption[] {
  const mark = value.includes(',') ? 'comma' : 'point'
  return (['.', ','] as const).map((separator) => {
    const number = Math.abs(parseNumber(value.replace(/^[+−]/, ''), separator) ?? 0)
    const isDecimalMark = value.includes(separator)
    return {
      title: isDecimalMark
        ? `About ${formatExact(Math.round(number))}`
        : `About ${formatExact(Math.round(number / 1000))} thousand`,
      subtitle: isDecimalMark ? `The ${mark} marks decimals` : `The ${mark} separates thousands`,
      ...bindField('decimalSeparator', separator),
    }
  })
}

function listFactorOptions(
  { key, options, facilityCountry }: Extract<ChoiceQuestion, { type: 'factor' }>,
  periodYear: number,
): AnswerOption[] {
  return options.map((factor) => ({
    match: { factor, ...getFactorMismatch(factor, { facilityCountry, periodYear }) },
    isChosen: (answers) => answers.factorChoices?.[key] === factor.id,
    choose: (answers) => ({
      ...answers,
      factorChoices: { ...answers.factorChoices, [key]: factor.id },
    }),
  }))
}

export function toPrompt(question: ChoiceQuestion, periodYear: number, format: Format): Prompt {
  const formatRows = (rowCount: number) => format.formatCount(rowCount, 'row', 'rows')
  if (question.type === 'sheet') {
    return {
      key: question.type,
      title: 'Which sheet should be imported?',
      detail: 'You can import the others afterwards.',
      options: question.sheets.map(({ name, rowCount }) => ({
        title: name,
        subtitle: formatRows(rowCount),
        ...bindField('sheet', name),
      })),
    }
  }

  if (question.type === 'totalRows') {
    const others =
      question.rowCount > 1
        ? ` Your answer applies to all ${formatRows(question.rowCount)} like it.`
        : ''
    return {
      key: question.type,
      title: `Is row ${question.row} a total of other rows?`,
      detail: `It says “${question.value}”.${others}`,
      options: [
        {
          title: 'Yes, leave it out',
          subtitle: 'Other rows hold the same amounts',
          ...bindField('hasTotalRows', true),
        },
        {
          title: 'No, count it',
          subtitle: 'It is an amount of its own',
          ...bindField('hasTotalRows', false),
        },
      ],
    }
  }

  const { type, row, column, value } = question
  if (type === 'factor') {
    return {
      key: question.key,
      title: `Which factor is “${value}”?`,
      detail: `${formatRows(question.rowCount)} for facilities in ${getRegionName(question.facilityCountry)}, from row ${row}.`,
      options: listFactorOptions(question, periodYear),
    }
  }
  return {
    key: type,
    title: type === 'dateOrder' ? `Which date is ${value}?` : `How much is ${value}?`,
    detail: `Row ${row} of “${column}”. Your answer applies to every row.`,
    options: type === 'dateOrder' ? listDateOptions(value) : listNumberOptions(value, format),
  }
}
