import { cardLines } from './card-text';

const facts = {
  name: 'Przemysław Wiśniewski',
  services: ['Skin fade + Beard trim', 'Skin fade +1', 'Fade +1'],
  statusMarks: ['clock'],
  otherMarks: ['message-square', 'award'],
  times: '10:00–11:00',
  note: 'Not too\nshort',
};

const said = (room, height, changes) =>
  cardLines({ ...facts, ...changes }, room, height).map(
    ({ name, detail, marks = [] }) =>
      [name, detail, ...marks].filter(Boolean).join(' '),
  );

test('a wide card says everything', () => {
  expect(said(200, 78)).toEqual([
    'Przemysław Wiśniewski',
    'Skin fade + Beard trim clock message-square award',
    '10:00–11:00',
    'Not too short',
  ]);
});

test('a narrow card moves down the marks that do not fit', () => {
  expect(said(56, 78)).toEqual([
    'Przemysław',
    'Fade +1 clock message-square',
    'award',
  ]);
});

test('a low card shortens the name to keep the service', () => {
  const plain = { services: ['Cut'], statusMarks: [], otherMarks: [] };
  expect(said(56, 18, plain)).toEqual(['Przem. Cut']);
});

test('the status keeps its mark on any card that has words', () => {
  for (let room = 14; room < 300; room += 3)
    for (let height = 9; height < 90; height += 2)
      expect(said(room, height).join()).toContain('clock');
});
