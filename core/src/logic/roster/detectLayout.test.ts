import { describe, expect, it } from 'vitest'
import { detectLayout } from './detectLayout'
import { parseRosterTable } from './parseRosterTable'

const detectLines = (...lines) =>
  detectLayout(parseRosterTable(new TextEncoder().encode(lines.join('\n'))).table)

/** Returns the value of `row` in each detected column. */
function readMappedCells(header, row) {
  const cells = row.split(';')
  const { columns } = detectLines(header, row)
  return Object.fromEntries(
    Object.entries(columns).map(([field, column]) => [field, cells[column]]),
  )
}

describe('detectLayout', () => {
  it.each([
    ['student.personID;student.lastName;student.firstName;student.studentNumber', 'x;Lee;Ann;7'],
    ['Stu Last Name;Stu First Name;Stu Middle Name;Other ID', 'Lee;Ann;x;7'],
    ['Unique User ID;Username;First Name;Last Name', '7;x;Ann;Lee'],
    ['Arbor Student ID;Legal First Name;Legal Last Name;Preferred First Name', '7;Ann;Lee;x'],
    ['Admission No.;Preferred Name;Surname', '7;Ann;Lee'],
    ['txtSchoolID;txtSurname;txtForename;txtPreName', '7;Lee;Ann;x'],
    ['School SIS ID;SIS ID;First Name (required);Last Name*', 'x;7;Ann;Lee'],
    ['#;Student #;STUDENTSURNAME;STUDENTFORENAME', 'x;7;Lee;Ann'],
    ['Parent first name;Last name (guardian);School ID;First;Last;ID', 'x;x;x;Ann;Lee;7'],
    ["First name;Last name;Child's first name;Child's last name;UPN", 'x;x;Ann;Lee;7'],
    ['Name;Surname;SIS User ID;ID', 'Ann;Lee;;7'],
    ["Nom d'usage élève;Nom élève;Prénom élève;INE;Nom responsable", ';Lee;Ann;7;x'],
    ['Nom de l’élève;Prénom(s);Code élève', 'Lee;Ann;7'],
    ['NOM;PRENOM;N° élève', 'Lee;Ann;7'],
    ['Nr.;Name;Vorname;Schüler-ID', 'x;Lee;Ann;7'],
    ['Familienname;Vornamen;Rufname;lokales Differenzierungsmerkmal', 'Lee;x;Ann;7'],
    ['Name;Langname;Vorname;Schlüssel (extern)', 'x;Lee;Ann;7'],
    ['ID alumno;Apellidos;Nombre del alumno;Nombre del tutor', '7;Lee;Ann;x'],
    ['NIA;APELLIDO1;NOMBRE', '7;Lee;Ann'],
  ])('maps the header %s', (header, row) => {
    expect(readMappedCells(header, row)).toEqual({
      firstName: 'Ann',
      lastName: 'Lee',
      externalId: '7',
    })
  })

  it.each([
    ['Name;First name', 'Lee, Ann;Ann'],
    ['Name;First name', 'Lee, Ann;Annie'],
    ['Name;Preferred name', 'Lee, Ann;Annie'],
    ['Teacher name;LastFirst', 'x;Lee, Ann'],
    ['Alumno/a;Unidad', 'Lee, Ann;x'],
  ])('maps one name column in %s with %s', (header, row) => {
    expect(readMappedCells(header, row)).toEqual({ fullName: 'Lee, Ann' })
  })

  it('prefers the header to a title that contains a synonym', () => {
    expect(detectLines('Name:,5B', 'Student,ID', 'Ann Lee,7').headerIndex).toBe(1)
  })

  it('does not take the role "Student" for a header', () => {
    expect(detectLines('Ann,Lee,Student,Active', 'Bo,Diaz,Student,Active')).toEqual({ columns: {} })
  })

  it('suggests the class column', () => {
    expect(detectLines('Forename,Surname,Reg Group', 'Ann,Lee,7K').classColumn).toBe(2)
  })
})
