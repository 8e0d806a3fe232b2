import { i18n } from '@/src/config/i18n'

const NAMESPACE = 'development'

i18n.addResourceBundle('ko', NAMESPACE, {
  testLogins: '테스트 계정',
  testLoginsShort: '테스트',
  codeTitle: '개발용 인증번호',
  sandboxTitle: '샌드박스 결제',
  sandboxText: '실제로 결제되지 않아요. 결과를 골라 주세요.',
  succeed: '결제 성공',
  cancel: '결제 취소',
  fail: '결제 실패',
  manageText: '실제 앱에서는 스토어의 구독 관리가 열려요.',
  settingsText: '휴대폰에서는 시스템 설정이 열려요.',
})
i18n.addResourceBundle('en', NAMESPACE, {
  testLogins: 'Test logins',
  testLoginsShort: 'Test',
  codeTitle: 'Development code',
  sandboxTitle: 'Sandbox purchase',
  sandboxText: 'Nothing is charged. Choose the outcome.',
  succeed: 'Succeed',
  cancel: 'Cancel purchase',
  fail: 'Fail',
  manageText: "A release opens the store's subscription page.",
  settingsText: 'A phone opens its system settings.',
})

export function getText(key) {
  return i18n.t(key, { ns: NAMESPACE })
}
