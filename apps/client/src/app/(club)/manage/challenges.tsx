export { ChallengesScreen as default } from '@/features/challenges/challenges-screen';
