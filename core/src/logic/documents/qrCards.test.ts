import { describe, expect, it } from 'vitest'
import { buildNotebook, buildStudent } from '../../../../test/fakes/records'
import { readDocumentTexts } from '../../../../test/support/documentText'
import { formatShareLink } from '../sharing/link'
import { renderQrCode } from './layout/qrCode'
import { buildQrCards } from './qrCards'

const VIEWER_URL = 'https://example.test/viewer'
const STUDENTS = Array.from({ length: 9 }, (_, index) =>
  buildStudent({ id: `student-${index}`, lastName: `Number${index}` }),
)

const buildCards = (students) =>
  buildQrCards(buildNotebook({ students }), {
    classId: 'class-1',
    viewerUrl: VIEWER_URL,
    paperSize: 'a4',
  })

describe('buildQrCards', () => {
  it('prints eight cards to a page', () => {
    const pages = readDocumentTexts(buildCards(STUDENTS), 'page')

    expect(pages.map((page) => page.match(/Number\d/g).length)).toEqual([8, 1])
  })

  it('prints students in register order', () => {
    expect(buildCards([STUDENTS[5], STUDENTS[2]]).html.match(/Number\d/g)).toEqual([
      'Number2',
      'Number5',
    ])
  })

  it("puts each student's code on the card with their name", () => {
    const cards = buildCards(STUDENTS).html.split('class="cell"')

    for (const { lastName, share } of STUDENTS) {
      expect(cards.find((card) => card.includes(lastName))).toContain(
        renderQrCode(formatShareLink(VIEWER_URL, share)).html,
      )
    }
  })

  it("addresses the family in the student's language", () => {
    expect(buildCards([buildStudent({ language: 'es' })]).html).toContain('Escanee este código')
  })

  it('prints a name with HTML characters as typed', () => {
    const [card] = readDocumentTexts(
      buildCards([buildStudent({ firstName: '<b>Zoë</b> & "Co"' })]),
      'cell',
    )

    expect(card).toContain('<b>Zoë</b> & "Co" Okafor')
  })
})
