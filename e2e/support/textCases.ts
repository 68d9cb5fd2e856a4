export interface TextCase {
  description: string;
  name: string;
  title: string;
  body: string;
}

const ENGLISH = {
  name: 'Amara Okafor',
  title: 'Certificate',
  body: 'for outstanding results and a generous spirit in the classroom throughout the whole school year.',
};

/** Text of the kinds that break certificate tools, and one sample of each script. */
export const TEXT_CASES: TextCase[] = [
  { ...ENGLISH, description: '80 wide letters', name: 'W'.repeat(80) },
  {
    ...ENGLISH,
    description: 'a title of 150 characters',
    title:
      'Certificate of Outstanding Achievement in the International Interschool Mathematics, Science and Engineering Championship for Young Inventors of Wales',
  },
  { ...ENGLISH, description: 'markup characters', name: 'O’Brien & <Co>' },
  { ...ENGLISH, description: 'extended Latin', name: 'Siân Łukasz Nguyễn ŵ' },
  { ...ENGLISH, description: 'a name that looks like a placeholder', name: '{date}' },
  {
    description: 'Arabic',
    name: 'محمد عبد الله',
    title: 'شهادة تقدير',
    body: 'تقديرًا للجهود المتميزة والعطاء المتواصل خلال العام الدراسي 2027 في (Riverside Academy).',
  },
  {
    description: 'Latin with Thai',
    name: 'Kim น้ำทิพย์',
    title: 'เกียรติบัตร',
    body: 'เพื่อแสดงว่าได้ผ่านการอบรมหลักสูตรการพัฒนาภาวะผู้นำ ขอให้มีความสุขความเจริญตลอดไป',
  },
  {
    description: 'Devanagari',
    name: 'लक्ष्मी',
    title: 'प्रमाणपत्र',
    body: 'पूरे शैक्षणिक वर्ष में उत्कृष्ट प्रदर्शन और कक्षा में उदार सहयोग के लिए प्रदान किया जाता है।',
  },
  {
    description: 'Hangul with Han',
    name: '김민준 髙橋',
    title: '상장',
    body: '위 학생은 교내 글짓기 대회에서 뛰어난 성적을 거두었으므로 이 상장을 수여합니다.',
  },
  {
    description: 'Hebrew',
    name: 'נועה כהן',
    title: 'תעודת הצטיינות',
    body: 'על הישגים יוצאי דופן ורוח נדיבה בכיתה לאורך כל שנת הלימודים 2027.',
  },
  {
    description: 'Greek and Cyrillic',
    name: 'Ελένη Παπαδοπούλου',
    title: 'Грамота',
    body: 'за отличные успехи в учёбе и активное участие в жизни школы в течение всего учебного года.',
  },
];
