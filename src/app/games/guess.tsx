export { GuessScreen as default } from "@/src/features/games/guess/guess-screen";
