import { CODE_LIFETIME_MINUTES } from '@hanip/rules';

const TEXTS = {
  en: {
    subjects: {
      signUp: 'Confirm your email for Hanip',
      reset: 'Reset your Hanip password',
      phone: 'Sign in to Hanip',
      operatorSignIn: 'Sign in to the Hanip Operator Console',
    },
    code: (code) =>
      `Your Hanip code is ${code}.\nIt is good for ${CODE_LIFETIME_MINUTES} minutes. Don't share it.`,
    sms: (code) => `Your Hanip code is ${code}. Don't share it.`,
    noAccount: 'This address has no Hanip account of that kind. You can create one instead.',
    noOperator: "This address hasn't been added as a Hanip operator.",
    notYou: "If you didn't ask for this, you can ignore it.",
  },
  ko: {
    subjects: {
      signUp: '한입 이메일 인증',
      reset: '한입 비밀번호 재설정',
      phone: '한입 로그인',
      operatorSignIn: '한입 운영자 콘솔 로그인',
    },
    code: (code) =>
      `[한입] 인증번호 ${code}\n${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
    sms: (code) => `[한입] 인증번호 ${code}\n다른 사람에게 알려 주지 마세요.`,
    noAccount: '이 주소로 가입된 한입 계정이 없어요. 새로 가입해 주세요.',
    noOperator: '한입 운영자로 등록되지 않은 주소예요.',
    notYou: '요청하지 않으셨다면 무시하셔도 돼요.',
  },
};

export function codeMail(language, purpose, code) {
  const texts = TEXTS[language];
  // An SMS stays within 60 characters, subject included, so that it is sent and billed as one.
  const text = purpose === 'phone' ? texts.sms(code) : `${texts.code(code)}\n${texts.notYou}`;
  return { subject: texts.subjects[purpose], text };
}

export function noAccountMail(language, role) {
  const texts = TEXTS[language];
  const cause = role === 'operator' ? texts.noOperator : texts.noAccount;
  return { subject: texts.subjects.reset, text: `${cause}\n${texts.notYou}` };
}
