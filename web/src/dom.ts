const SVG_NAMESPACE = 'http://www.w3.org/2000/svg'

/** `false` and `undefined` render nothing. */
export type Child = Node | string | false | undefined

/** Strings become text nodes, so payload text is never parsed as HTML. */
export function createElement(
  tagName: keyof HTMLElementTagNameMap,
  children: Child[],
  className?: string,
): HTMLElement {
  const element = document.createElement(tagName)
  if (className) element.className = className
  element.append(...children.filter((child) => child !== false && child !== undefined))
  return element
}

export function createIcon(paths: readonly string[]): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg')
  icon.setAttribute('viewBox', '0 0 24 24')
  icon.setAttribute('aria-hidden', 'true')
  for (const path of paths) {
    icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', path)
  }
  return icon
}
