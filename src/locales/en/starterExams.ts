/** Each value equals the text that the server's starter content stores. */
export const starterExams = {
  mathTitle: 'Mathematics Olympiad',
  mathSubject: 'Mathematics',
  mathDescription:
    'Spot patterns, work with numbers and shapes, and solve problems from everyday life. The questions follow your school syllabus but ask you to think one step further.',
  sciTitle: 'Science Olympiad',
  sciSubject: 'Science',
  sciDescription:
    'Explore living things, materials, energy and the Earth. Read experiments, predict what happens next and explain the science that you see around you.',
  gkTitle: 'General Knowledge Olympiad',
  gkSubject: 'General Knowledge',
  gkDescription:
    'Travel through India and the world: places, people, history, nature, sport and the arts. For children who love to read, notice and ask why.',
  engTitle: 'English Olympiad',
  engSubject: 'English',
  engDescription:
    'Grow your vocabulary, use grammar with confidence and read between the lines. Show how well you choose the right words for each situation.',
  cyberTitle: 'Computer and Cyber Olympiad',
  cyberSubject: 'Computers',
  cyberDescription:
    'Learn how computers work, think in steps like a programmer and stay safe online. It begins with the parts of a computer and builds up to networks and code.',
  talentTitle: 'National Talent Exam',
  talentSubject: 'Aptitude',
  talentDescription:
    'An all-round test of mental ability and your school subjects, for students who enjoy a bit of everything. Wrong answers lose marks, so careful thinking beats guessing.',
  astroTitle: 'Junior Science and Astronomy',
  astroSubject: 'Science and Astronomy',
  astroDescription:
    'Use school science to understand the sky: the Moon, eclipses, planets, stars and space missions. Wrong answers lose marks, so reason before you choose.',
  rmoTitle: 'Regional Maths Olympiad',
  rmoSubject: 'Advanced Mathematics',
  rmoDescription:
    'Longer, harder problems in number theory, algebra, geometry and counting, where one good idea matters more than speed. Wrong answers lose marks.',
  sampleSetTitle: 'Sample questions',
  mockTitle: 'Mock test 1',
};
