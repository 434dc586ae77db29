import { parse } from 'txml/txml'
import { NoriaError } from '../lib/error'

export type XmlElement = { tagName: string; children: (XmlElement | string)[] }

export const XML_NAMESPACE = 'http://s3.amazonaws.com/doc/2006-03-01/'
export const XML_HEADERS = { 'content-type': 'application/xml' }

// By default txml trims text, leaves entities encoded, and treats HTML's void tags as self-closing.
const PARSE_OPTIONS = { decodeEntities: true, keepWhitespace: true, selfClosingTags: [] }

/** Returns the name of the root element without parsing the document. */
export function getRootName(xml: string): string | undefined {
  return /^\s*(?:<\?xml[^>]*>\s*)?<([A-Za-z][\w:]*)/.exec(xml)?.[1]
}

export function findChildren(parent: XmlElement | undefined, tagName: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && child.tagName === tagName,
  )
}

export function findChild(parent: XmlElement | undefined, tagName: string): XmlElement | undefined {
  for (const child of parent?.children ?? []) {
    if (typeof child !== 'string' && child.tagName === tagName) return child
  }
  return undefined
}

export function getChildText(parent: XmlElement | undefined, tagName: string): string | undefined {
  return findChild(parent, tagName)
    ?.children.filter((child) => typeof child === 'string')
    .join('')
}

/** Returns the root element, or undefined unless it is named `rootName`, well formed and closed. */
export function parseRoot(xml: string, rootName: string): XmlElement | undefined {
  // txml accepts a document that is cut off between two elements.
  if (getRootName(xml) !== rootName || !xml.trimEnd().endsWith(`</${rootName}>`)) return undefined
  try {
    return findChild({ tagName: '', children: parse(xml, PARSE_OPTIONS) }, rootName)
  } catch {
    return undefined
  }
}

/** Like `parseRoot`, but throws `incomplete_response` or, for a foreign document, `not_s3`. */
export function requireRoot(xml: string, rootName: string): XmlElement {
  const root = parseRoot(xml, rootName)
  if (root) return root
  const actualName = getRootName(xml)
  const isTruncated = actualName ? rootName.startsWith(actualName) : /^\s*<\?xml/.test(xml)
  throw new NoriaError(isTruncated ? 'incomplete_response' : 'not_s3')
}

export function escapeXmlText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
}
