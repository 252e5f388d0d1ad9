import svgpath from 'svgpath'
import type { Ink } from '../colour/ink.ts'
import { numbers, rounded } from '../scene/paths.ts'
import type { Item, Path } from '../scene/scene.ts'
import type { Typecase } from './pdf-text.ts'

export function pictureName(index = 0): string {
  return `Picture${index}`
}

function plates(ink: Ink): string {
  return numbers(ink.map((percent) => percent / 100))
}

export function pathOperators(path: Path): string {
  const operators: string[] = []
  svgpath(path)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _index, x, y) => {
      const [command, ...values] = segment
      if (segment[0] === 'H') operators.push(`${numbers([segment[1], y])} l`)
      else if (segment[0] === 'V') operators.push(`${numbers([x, segment[1]])} l`)
      else if (segment[0] === 'Q') {
        // PDF has only cubic curves, whose handles lie two thirds of the way to a quadratic's.
        const [, handleX, handleY, endX, endY] = segment
        const handles = [x + 2 * handleX, y + 2 * handleY, endX + 2 * handleX, endY + 2 * handleY]
        operators.push(`${numbers([...handles.map((sum) => sum / 3), endX, endY])} c`)
      } else
        operators.push(
          command.toUpperCase() === 'Z' ? 'h' : `${numbers(values)} ${command.toLowerCase()}`,
        )
    })
  return operators.join(' ')
}

/** Scene items as a page's drawing operators, in the scene's own units. */
export function contentOf(items: Item[], typecase: Typecase): string {
  return items.map((item) => operatorsOf(item, typecase)).join('\n')
}

function operatorsOf(item: Item, typecase: Typecase): string {
  switch (item.kind) {
    case 'fill':
      return item.path && `${plates(item.ink)} k ${pathOperators(item.path)} f`
    case 'stroke':
      return (
        item.path && `${plates(item.ink)} K ${rounded(item.width)} w ${pathOperators(item.path)} S`
      )
    case 'picture': {
      const { x, y, w, h } = item.box
      return `q ${numbers([w, 0, 0, -h, x, y + h])} cm /${pictureName(item.index)} Do Q`
    }
    case 'text':
      return item.live
        ? `${plates(item.ink)} k ${typecase.set(item.live, item)}`
        : contentOf(item.items, typecase)
    case 'qr':
      return contentOf(item.items, typecase)
    case 'group': {
      const body = `${item.clip ? `${pathOperators(item.clip)} W n ` : ''}${contentOf(item.items, typecase)}`
      return item.at.map((matrix) => `q ${numbers(matrix)} cm ${body} Q`).join('\n')
    }
  }
}
