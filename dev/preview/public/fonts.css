@import '/fonts/roboto/400.css';
@import '/fonts/roboto/500.css';
@import '/fonts/roboto/600.css';
@import '/fonts/roboto/700.css';

@font-face {
  font-family: Ionicons;
  src: url('/fonts/ionicons/Ionicons.ttf');
}
