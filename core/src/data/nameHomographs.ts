/** Given names and surnames that are also ordinary English words. */
export const NAME_HOMOGRAPHS: ReadonlySet<string> = new Set(
  `amber an angel april art august autumn best bill blessing bright brown can chance chase cook day
   dawn do drew faith frank gift good grace grant green harmony hazel he holly honor hope hunter
   ivy jack jade joy justice king lily little long mark max may melody mercy miles min my page
   patience pearl precious price ray read rich river rose ruby sage sharp short sky small smart so
   song strong summer sun swift violet white will willow wise wood young`.split(/\s+/),
)
