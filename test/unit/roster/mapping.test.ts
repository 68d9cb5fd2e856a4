import type { LanguageTag } from '../../../src/domain/languages';
import type { FieldMap } from '../../../src/domain/records';
import { applyFieldMap, setColumnRole, suggestRosterMapping } from '../../../src/roster';
import { importNames, readPastedTable } from '../../support/rosters';

/** Phone, organization, group and name, so that no role follows from its index. */
const HEADERS: Record<LanguageTag, string> = {
  en: 'Parent mobile\tSchool name\tClass\tPupil',
  ko: '보호자 연락처\t소속\t학급\t학생 이름',
  ja: '携帯電話\t学校名\t組\t生徒氏名',
  'zh-Hans': '手机号码\t单位\t班级\t学生姓名',
  'zh-Hant': '聯絡電話\t單位\t班級\t學生姓名',
  es: 'Móvil\tColegio\tGrupo\tNombre y apellidos',
  pt: 'Telefone\tEscola\tTurma\tNome do aluno',
  fr: 'Téléphone\tÉcole\tClasse\tNom de l’élève',
  de: 'Handy\tVerein\tKlasse\tVor- und Nachname',
  it: 'Cellulare\tScuola\tClasse\tCognome e nome',
  nl: 'Telefoon\tVereniging\tGroep\tNaam',
  sv: 'Mobil\tSkola\tKlass\tNamn',
  pl: 'Nr telefonu\tSzkoła\tKlasa\tImię i nazwisko',
  cs: 'Telefon\tŠkola\tTřída\tJméno a příjmení',
  hu: 'Telefonszám\tIskola\tOsztály\tTanuló neve',
  ro: 'Telefon\tȘcoala\tClasa\tNume și prenume',
  el: 'ΤΗΛΕΦΩΝΟ\tΣΧΟΛΕΙΟ\tΤΑΞΗ\tΟΝΟΜΑΤΕΠΩΝΥΜΟ',
  ru: 'Телефон\tШкола\tКласс\tФ.И.О. ученика',
  uk: 'Телефон\tЗаклад\tКлас\tПрізвище та ім’я',
  tr: 'CEP TELEFONU\tOKUL\tSINIF\tADI SOYADI',
  ar: 'رقم الجوال\tالمدرسة\tالصف\tاسم الطالب',
  he: 'טלפון\tבית ספר\tכיתה\tשם התלמיד',
  hi: 'मोबाइल नंबर\tविद्यालय\tकक्षा\tछात्र का नाम',
  th: 'เบอร์โทรศัพท์\tโรงเรียน\tชั้น\tชื่อ-นามสกุล',
  vi: 'Số điện thoại\tTrường\tLớp\tHọ và tên',
  id: 'No. HP\tSekolah\tKelas\tNama Siswa',
  fil: 'Telepono\tPaaralan\tPangkat\tPangalan ng mag-aaral',
};

const listRoles = ({ columns }: FieldMap) => columns.map(({ role }) => role).join(' ');
const suggestMapping = (text: string) => suggestRosterMapping(readPastedTable(text));

describe('suggestRosterMapping', () => {
  test.each(Object.entries(HEADERS))('matches headers in %s', (_, headers) => {
    const mapping = suggestMapping(`${headers}\n550101\tElm Hall\tRed Kites\tAnn`);

    expect(listRoles(mapping)).toBe('phone organization group name');
  });

  test.each([
    ['the recipient over a parent', 'Parent name,Student name\nMay Lee,Ann Lee', 'extra name'],
    ['a name over an id', 'Student,Name\n1042,Ann Lee', 'extra name'],
    ['a mobile over a landline', 'Name,Phone,Mobile\nAnn Lee,5550101,5550102', 'name extra phone'],
    ['a full name over its parts', 'Full name,First name,Last name\nAnn Lee,Ann,Lee', 'name extra extra'],
    [
      'name parts over a teacher',
      'Teacher name,Surname,Forename\nMay Day,Lee,Ann',
      'extra lastName firstName',
    ],
  ])('prefers %s', (_, text, roles) => {
    expect(listRoles(suggestMapping(text))).toBe(roles);
  });

  test.each([
    ['a name after a number', '1\tAnn Lee\t4A\n2\tBo Fox\t4A', 'extra name group'],
    ['a name after its group', 'Choir\tAnn Lee\nChoir\tBo Fox', 'group name'],
    ['first and last names', 'Ann\tLee\t4A\nBo\tFox\t4A\nCy\tDay\t4B', 'firstName lastName group'],
    [
      'phones under an unknown header',
      'Who\tContact\nAnn Lee\t07700 900101\nBo Fox\t07700 900102',
      'name phone',
    ],
    ['no phone in dates or ids', 'Name\tBorn\tCard\nAnn Lee\t01.05.2016\t2026-000-123', 'name extra extra'],
  ])('finds %s from content', (_, text, roles) => {
    expect(listRoles(suggestMapping(text))).toBe(roles);
  });

  test.each([
    ['Nom;Prénom\nMartin;Léa', 'Léa Martin'],
    ['Nombre;Primer apellido;Segundo apellido\nAna;Ruiz;Soto', 'Ana Ruiz Soto'],
    ['Vezetéknév;Keresztnév\nNagy;Anna', 'Nagy Anna'],
    ['성;이름\n김;하준', '김하준'],
    ['Name;Surname\nJohnny;John\nAnn;Lee', 'Johnny John'],
  ])('joins the parts of %j', (text, name) => {
    expect(importNames(text)[0]).toBe(name);
  });

  test.each([
    ['a label above the header', 'Class:\t4A\nName\tScore\nAnn Lee\t9\nBo Fox\t8', 2],
    ['a title above a single column', 'Year 4 awards\n\nName\nAnn Lee', 3],
    ['a title as wide as the table', 'Awards,2027\nStudent name,Score\nAnn Lee,9', 2],
    ['a first recipient named Ho', 'Ho\tAnna\nLee\tBo', null],
    ['a header word as a repeated value', 'Ann Lee\tStudent\nBo Fox\tStudent', null],
    ['a header word in a later row', 'Ann Lee\tCoach\nBo Fox\tPlayer', null],
    ['header words inside values', 'Ann Lee\tClass 4\tElm School\nBo Fox\tClass 5\tOak School', null],
  ])('finds the header row of a table with %s', (_, text, headerRowNumber) => {
    expect(suggestMapping(text).headerRowNumber).toBe(headerRowNumber);
  });

  test('gives repeated, empty and braced headers distinct placeholder names', () => {
    const { columns } = suggestMapping('Name,Award,Award,,{Note}\nAnn Lee,Art,Music,Gold,Late');

    expect(columns.map(({ header }) => header)).toEqual(['Name', 'Award', 'Award 2', 'D', 'Note']);
  });
});

describe('setColumnRole', () => {
  const mapping = suggestMapping('Name,Class,Tribe\nAnn,4A,Red');

  test('turns the previous column of the role into an extra column', () => {
    expect(listRoles(setColumnRole(mapping, 2, 'group'))).toBe('name extra group');
  });

  test('turns the name into the first name beside a new last name', () => {
    expect(listRoles(setColumnRole(mapping, 2, 'lastName'))).toBe('firstName group lastName');
  });
});

describe('applyFieldMap', () => {
  const fieldMap: FieldMap = {
    columns: [
      { header: 'Scout', role: 'name' },
      { header: 'Patrol', role: 'group' },
      { header: 'Badge', role: 'extra' },
      { header: 'Phone', role: 'ignored' },
    ],
    isLastNameFirst: false,
  };

  test('follows the headers of moved columns', () => {
    const table = readPastedTable('Phone,Badge,Patrol,Scout\n5550101,First Aid,Red Kites,Ann');

    expect(listRoles(applyFieldMap(table, fieldMap))).toBe('ignored extra group name');
  });

  test('finds a header row that only the field map knows', () => {
    expect(applyFieldMap(readPastedTable('Patrol\tScout\nKites\tAnn'), fieldMap).headerRowNumber).toBe(1);
  });

  test('keeps the stored spelling of a placeholder', () => {
    const { columns } = applyFieldMap(readPastedTable('SCOUT\tBADGE:\nAnn\tCooking'), fieldMap);

    expect(columns[1].header).toBe('Badge');
  });

  test('suggests roles for columns that the field map lacks', () => {
    expect(listRoles(applyFieldMap(readPastedTable('Class,Name\n4A,Ann Lee'), fieldMap))).toBe('group name');
  });

  test('ignores the column letters of a headerless list of another width', () => {
    const headerlessMap = suggestMapping('Ann Lee\t4A\nBo Fox\t4A');

    const mapping = applyFieldMap(readPastedTable('1\tCy Day\t4B\n2\tDi Orr\t4B'), headerlessMap);

    expect(listRoles(mapping)).toBe('extra name group');
  });
});
