const STOP_WORDS_BY_LANGUAGE = {
  en: `a about again all also always am an and are as at be been but by can did do does excellent
    for from good great had has have he her him his i in is it its job lovely more my next nice now
    of on or our please really s she so still strong that the their them they this time to today too
    try up very was we well were when will with work you your done`,
  es: `a al bien buen buena con de del el en es esta excelente ha la las lo los muy para por que se
    su sus trabajo tu tus un una y`,
  fr: `a au avec bien bon bonne d dans de des du elle en est et il l la le les pour que sa ses son ta
    tes ton travail tres tu un une`,
  de: `am arbeit auf das dein deine dem den der die du ein eine er gut gute hat ihre im in ist mit
    sehr seine sie sind und zu`,
}

/** Function words and general praise, which name no topic. In lower case and without accents. */
export const REPORT_STOP_WORDS: ReadonlySet<string> = new Set(
  Object.values(STOP_WORDS_BY_LANGUAGE).flatMap((words) => words.split(/\s+/)),
)
