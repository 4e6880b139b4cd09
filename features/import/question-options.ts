import {
  CATEGORY_DETAILS,
  getMonthName,
  getRegionName,
  parseNumber,
  UNIT_DETAILS,
  type Category,
} from '@scopebook/emissions'
import type { Format } from '@/lib/format/use-format'
import type { ChoiceQuestion, Mapping } from './import-types'

export interface AnswerOption {
  title: string
  subtitle: string
  category?: Category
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
  { key, options }: Extract<ChoiceQuestion, { type: 'factor' }>,
  { formatSignificant }: Format,
): AnswerOption[] {
  return options.map(
    ({ id, name, region, year, source, activityUnit, kgCo2ePerUnit, category }) => {
      const rate = `${formatSignificant(kgCo2ePerUnit, 4)} kg\u00a0CO₂e\u00a0/\u00a0${UNIT_DETAILS[activityUnit].symbol}`
      const origin = [source.split(',')[0], getRegionName(region), year].join(' · ')
      return {
        title: name,
        subtitle: `${CATEGORY_DETAILS[category].label} · ${rate}\n${origin}`,
        category,
        isChosen: (answers) => answers.factorChoices?.[key] === id,
        choose: (answers) => ({
          ...answers,
          factorChoices: { ...answers.factorChoices, [key]: id },
        }),
      }
    },
  )
}

export function toPrompt(question: ChoiceQuestion, format: Format): Prompt {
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

  const { type, row, column, value } = question
  if (type === 'factor') {
    return {
      key: question.key,
      title: `Which factor is “${value}”?`,
      detail: `${formatRows(question.rowCount)} for facilities in ${getRegionName(question.facilityCountry)}, from row ${row}.`,
      options: listFactorOptions(question, format),
    }
  }
  return {
    key: type,
    title: type === 'dateOrder' ? `Which date is ${value}?` : `How much is ${value}?`,
    detail: `Row ${row} of “${column}”. Your answer applies to every row.`,
    options: type === 'dateOrder' ? listDateOptions(value) : listNumberOptions(value, format),
  }
}
