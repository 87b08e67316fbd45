import { AxeBuilder } from '@axe-core/playwright'
import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { LANGUAGES } from '@saywell/core/domain/language'
import { formatShareLink } from '@saywell/core/logic/sharing/link'
import { publishNoteLink, publishProfile } from '@saywell/core/store/sharing/publish'
import { revokeProfile } from '@saywell/core/store/sharing/revoke'
import { describe, expect, it } from 'vitest'
import { createSharingContext } from '../../test/fakes/cloud'
import { buildNote, buildStudent, PRO_ENTITLEMENT } from '../../test/fakes/records'
import { createPage } from './browser'
import { createCloud, createRandomShare, createReceipt } from './support'

const cloud = createCloud()
const UNKNOWN_LINK = formatShareLink(cloud.viewerUrl, createRandomShare())

const getLocalNoon = (day) => new Date(2027, 0, day, 12).getTime()
const NOTES = [
  buildNote({ createdAt: getLocalNoon(8), content: { themes: ['fractions'] } }),
  buildNote({
    id: 'note-2',
    createdAt: getLocalNoon(1),
    nextStepMetAt: getLocalNoon(5),
    content: { themes: ['fractions'] },
    sections: { nextSteps: 'Check the units.' },
  }),
]

const createContext = (notebookOverrides = {}) => ({
  ...createSharingContext({
    entitlement: { ...PRO_ENTITLEMENT, receipt: createReceipt() },
    ...notebookOverrides,
  }),
  cloud,
})

/** Publishes a profile as the app does, and returns its link. */
async function publishStudent({ notes = NOTES, ...studentOverrides } = {}) {
  const student = buildStudent(studentOverrides)
  await publishProfile(createContext({ students: [student], notes }), student.id)
  return formatShareLink(cloud.viewerUrl, student.share)
}

const expectHeading = (page, heading) =>
  expect.poll(() => page.locator('h1').textContent()).toBe(heading)

async function openProfile(overrides = {}, contextOptions = {}) {
  const page = await createPage(contextOptions)
  await page.goto(await publishStudent(overrides))
  await page.locator('footer').waitFor()
  return page
}

describe('delivery', () => {
  it('sends at most 15 KB', async () => {
    const response = await fetch(cloud.viewerUrl)
    expect((await response.arrayBuffer()).byteLength).toBeLessThanOrEqual(15_000)
  })

  it('forbids third parties, framing, referrers and indexing, and sets no cookie', async () => {
    const { headers } = await fetch(cloud.viewerUrl)
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none';.*frame-ancestors 'none'/,
    )
    expect(headers.get('referrer-policy')).toBe('no-referrer')
    expect(headers.get('x-robots-tag')).toContain('noindex')
    expect(headers.has('set-cookie')).toBe(false)
  })

  it('makes two requests, neither with the key', async () => {
    const page = await createPage()
    const urls = []
    page.on('request', (request) => urls.push(request.url()))
    await page.goto(await publishStudent())
    await expectHeading(page, 'Maya Okafor')
    expect(urls).toEqual([
      cloud.viewerUrl,
      `${cloud.viewerUrl}?token=${buildStudent().share.token}`,
    ])
  })
})

describe('content', () => {
  it('leads with the current step, the met steps and the themes', async () => {
    const page = await openProfile()
    const [currentStep, metSteps, themes] = await page.locator('section').allTextContents()
    expect(currentStep).toContain('Next time try a plan.')
    expect(metSteps).toContain('Check the units.')
    expect(themes).toContain('fractions (2)')
  })

  it("lists notes newest first, on the teacher's calendar day", async () => {
    const page = await openProfile({}, { timezoneId: 'Pacific/Honolulu' })
    expect(await page.locator('h3').allTextContents()).toEqual([
      'January 8, 2027',
      'January 1, 2027',
    ])
  })

  it.each(LANGUAGES)('labels the sections in the payload language %s', async (language) => {
    const page = await openProfile({ language, notes: [buildNote()] })
    expect(await page.locator('html').getAttribute('lang')).toBe(language)
    expect(await page.locator('h4').allTextContents()).toEqual(
      Object.values(SECTION_LABELS[language]),
    )
  })

  it('collapses all but three met steps', async () => {
    const notes = ['a', 'b', 'c', 'd', 'e'].map((id) =>
      buildNote({ id, nextStepMetAt: getLocalNoon(8) }),
    )
    const page = await openProfile({ notes })
    expect(await page.locator('li:visible').count()).toBe(3)
    await page.getByText('Earlier steps (2)').click()
    expect(await page.locator('li:visible').count()).toBe(5)
  })

  it("formats dates for the reader's region", async () => {
    const page = await openProfile({}, { locale: 'en-GB' })
    expect(await page.locator('h3').first().textContent()).toBe('8 January 2027')
  })

  it('shows only one note for a note link', async () => {
    const page = await createPage()
    await page.goto(await publishNoteLink(createContext({ notes: NOTES }), 'note-2'))
    await expectHeading(page, 'Maya Okafor')
    expect(await page.locator('main p').allTextContents()).toEqual(
      Object.values(NOTES[1].content.sections),
    )
  })

  it('shows markup as text', async () => {
    const strengths = 'Knows that <b>2 < 3</b> &amp; why.'
    const page = await openProfile({ notes: [buildNote({ sections: { strengths } })] })
    expect(await page.locator('article p').first().textContent()).toBe(strengths)
  })

  it('says when a profile has no notes', async () => {
    const page = await openProfile({ notes: [] })
    expect(await page.locator('main p').textContent()).toBe('No feedback has been shared yet.')
  })

  it('says how many notes did not fit', async () => {
    const sections = { strengths: 'Very good. '.repeat(30_000) }
    const page = await openProfile({
      notes: ['a', 'b', 'c'].map((id) => buildNote({ id, sections })),
    })
    expect(await page.locator('main p').last().textContent()).toBe('Older notes not shown: 1')
  })
})

describe('links', () => {
  it('reports a revoked link after a reload', async () => {
    const context = createContext()
    const page = await createPage()
    await publishProfile(context, 'student-1')
    await page.goto(formatShareLink(cloud.viewerUrl, buildStudent().share))
    await expectHeading(page, 'Maya Okafor')
    await revokeProfile(context, 'student-1')
    await page.reload()
    await expectHeading(page, 'This link is no longer available')
  })

  it.each([
    ['added punctuation', (link) => `${link}).`, 'Maya Okafor'],
    ['an added slash and parameter', (link) => link.replace('#', '/?fbclid=1#'), 'Maya Okafor'],
    ['a truncated key', (link) => link.slice(0, -1), 'This link is incomplete'],
    ['a wrong key', (link) => `${link.slice(0, -8)}AAAAAAAA`, 'This link is incomplete'],
  ])('handles %s', async (_name, alterLink, expectedHeading) => {
    const page = await createPage()
    await page.goto(alterLink(await publishStudent()))
    await expectHeading(page, expectedHeading)
  })

  it("opens a second child's link in the same tab", async () => {
    const page = await openProfile()
    await page.goto(await publishStudent({ id: 'student-2', firstName: 'Tom' }))
    await expectHeading(page, 'Tom Okafor')
  })

  it('reports no connection, and loads on retry', async () => {
    const page = await createPage()
    await page.route(/\?token=/, (route) => route.abort(), { times: 1 })
    await page.goto(await publishStudent())
    await expectHeading(page, 'No connection')
    await page.getByRole('button', { name: 'Try again' }).click()
    await expectHeading(page, 'Maya Okafor')
  })

  it('reports no connection when the request stalls', async () => {
    const page = await createPage()
    await page.clock.install()
    await page.route(/\?token=/, () => undefined)
    await page.goto(UNKNOWN_LINK)
    await page.clock.fastForward(30_000)
    await expectHeading(page, 'No connection')
  })

  it("reports a failure in the browser's language", async () => {
    const page = await createPage({ locale: 'es-MX' })
    await page.goto(UNKNOWN_LINK)
    await expectHeading(page, 'Este enlace ya no está disponible')
  })
})

describe('accessibility', () => {
  const viewport = { width: 320, height: 640 }
  const findViolations = async (page) => (await new AxeBuilder({ page }).analyze()).violations

  it.each(['light', 'dark'])('has no violation in a %s profile', async (colorScheme) => {
    expect(await findViolations(await openProfile({}, { colorScheme, viewport }))).toEqual([])
  })

  it.each(['light', 'dark'])('has no violation in a %s failure', async (colorScheme) => {
    const page = await createPage({ colorScheme, viewport })
    await page.route(/\?token=/, (route) => route.fulfill({ status: 500 }))
    await page.goto(UNKNOWN_LINK)
    await expectHeading(page, 'This page did not load')
    expect(await findViolations(page)).toEqual([])
  })

  it('wraps a long name at 320 wide', async () => {
    const page = await openProfile({ lastName: 'W'.repeat(40) }, { viewport })
    expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(viewport.width)
  })
})
