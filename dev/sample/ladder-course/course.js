/* global document, window */
import { LESSONS, QUESTIONS } from './content.js';

const lms = window.parent.API;
lms.LMSInitialize('');
window.addEventListener('pagehide', () => lms.LMSFinish(''));

const RESULT_PAGE = LESSONS.length + QUESTIONS.length;
const passMark = Number(lms.LMSGetValue('cmi.student_data.mastery_score'));
const answers = JSON.parse(lms.LMSGetValue('cmi.suspend_data') || '[]');

function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

const heading = (step, title) => [element('small', {}, step), element('h1', {}, title)];
const button = (label, onclick, className = '') => element('button', { onclick, className }, label);

function lesson(page) {
  const { title, picture, points } = LESSONS[page];
  return [
    ...heading(`Lesson ${page + 1} of ${LESSONS.length}`, title),
    picture ? element('img', picture) : '',
    element('ul', {}, ...points.map((point) => element('li', {}, point))),
    button(
      page === LESSONS.length - 1 ? 'Start the quiz' : 'Continue',
      () => show(page + 1),
      'main',
    ),
    page > 0 ? button('Go back', () => show(page - 1)) : '',
  ];
}

function question(page) {
  const index = page - LESSONS.length;
  const { text, choices } = QUESTIONS[index];
  function answer(choice) {
    answers[index] = choice;
    show(page + 1);
  }
  return [
    ...heading(`Question ${index + 1} of ${QUESTIONS.length}`, text),
    ...choices.map((label, choice) => button(label, () => answer(choice))),
  ];
}

function result() {
  const missed = QUESTIONS.filter(({ right }, index) => answers[index] !== right);
  const score = 100 - (100 * missed.length) / QUESTIONS.length;
  const passed = score >= passMark;
  lms.LMSSetValue('cmi.core.score.raw', String(score));
  lms.LMSSetValue('cmi.core.lesson_status', passed ? 'passed' : 'failed');
  lms.LMSFinish('');
  return [
    ...heading('Result', passed ? 'You passed' : 'Not this time'),
    element('p', {}, `You scored ${score}%. The pass mark is ${passMark}%.`),
    ...missed.map(({ text, choices, right }) =>
      element('p', {}, `${text} `, element('b', {}, choices[right])),
    ),
  ];
}

function show(page) {
  lms.LMSSetValue('cmi.core.lesson_location', String(page));
  lms.LMSSetValue('cmi.suspend_data', JSON.stringify(answers));
  lms.LMSSetValue('cmi.core.lesson_status', 'incomplete');
  lms.LMSSetValue('cmi.core.exit', 'suspend');
  lms.LMSCommit('');
  const draw = page < LESSONS.length ? lesson : page < RESULT_PAGE ? question : result;
  document.querySelector('main').replaceChildren(...draw(page));
  document.querySelector('progress').value = page / RESULT_PAGE;
  window.scrollTo(0, 0);
}

show(Number(lms.LMSGetValue('cmi.core.lesson_location')));
