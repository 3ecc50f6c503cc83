export { MatchScreen as default } from '@/features/leagues/match-screen';
