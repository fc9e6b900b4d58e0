import { wordSet } from '../text/patterns.js'

/** Names found without a capital, where the sentence alone cannot tell "fetch ella" from "fetch milk". */
export const FIRST_NAMES = wordSet(`aarav aaron abby abdul adam aditi aditya adnan adrian adriana agnes
  ahmad ahmed aidan aiden aisha ajay akash akira alan albert alejandro alex alexander alexis alfie ali alice
  alicia alison alistair allie alma amal aman amanda amara amber amelia amina amir amit amrita amy ana anand
  ananya anders andre andrea andres andrew andy angela angus anika anil anita anjali ankit ann anna anne
  annie annika anthony anton antonio anya aoife archie arjun arnav arthur arun asha ashley ashok astrid
  audrey ava ayesha barbara barry bea beatriz bec becca becky ben benji bernard bernie beth bethany betty
  bev bianca bilal billy blake bob bobby bonnie brad brandon brenda brendan brett brian bridget brittany
  bronwyn brooke bruno bryan bryce caitlin caleb callum cam cameron camila cara carl carla carlos carly
  carmen carol caroline casey cassie catherine cathy cecilia celia chad charles charlie charlotte chen
  chiara chidi chloe chris christina christine ciara ciaran cindy claire clara clare claudia clive cody
  colin colleen connor conor cora cormac courtney craig curtis daisy damian damien dan dana daniel danielle
  danny daria darius darren dave david dean deb debbie deborah declan deepa deepak deirdre denis denise
  dennis derek desmond dhruv diana diane diego dina dinesh divya dmitri dolores dom dominic donna doreen
  doris doug duncan dylan eamon ed eddie edith edward eileen elaine eleanor elena eli elias elijah elise
  elizabeth ella ellen ellie elliot eloise elsa elsie emeka emil emilia emily emma enrique eoin eric erica
  erik erin esme esther ethan eugene eva evan evie ewan ezra faisal farah farhan fatima felipe felix fergus
  fernando finn fiona fran frances francesca frank frankie fred freddie freya gabe gabriel gail gareth gary
  gaurav gavin gayle gemma geoff george gerald gerry gillian gina giulia glen gloria gordon grace graham
  greg greta gus gwen hailey hamish hamza hana hannah harper harriet harry harvey hassan hattie hayley
  heather hector heidi helen henry hiro holly howard hugo huw ian ibrahim idris ifeoma igor imogen imran
  ines ingrid irene irina isaac isabel isabella isha ishaan isla ismail ivan izzy jack jackie jacob jacqui
  jada jaime jake jamal james jamie jan jane janet janice jared jason jasper javier jay jayden jean jeanette
  jeff jen jenna jennifer jenny jeremy jerry jess jesse jessica jill jim jimmy jo joan joanna joanne jodie
  joe joel joey john johnny jon jonas jonathan jordan jorge jose joseph josh josie joyce juan juanita jude
  judith judy jules julia julian julie juliet justin kai kamal kara karan karen karim karl karthik kasia kat
  kate katherine kathleen kathy katie katrina kavita kavya kayla keira keisha keith kelly ken kendra kenji
  kenny kerry kevin khalid kieran kim kiran kirsten kirsty kofi krishna kristen kurt kwame kyle kylie
  lachlan lakshmi lara larry lars latoya laura lauren laurie layla leah leanne lee leila lena leo leon
  leslie lewis lexi liam libby lila lillian lily linda lindsay lisa liz logan lola lorenzo lorna lorraine
  lottie lou louis louise luca lucas lucia lucy luis luke lydia lyn lynn maeve magda maggie mahesh maisie
  malcolm malik mandy manish manoj manuel marc marcia marco marcus marek margaret margot maria mariam marian
  marie mario marion marisol marjorie mark marta martha martin mary mason mateo matilda matt matteo matthew
  maureen maurice max maya meera meg megan mehdi mei mel melanie melissa mia michael michelle mick miguel
  mihai mike mikey mila millie milo mina miriam mitch mo mohamed mohammed mohan moira molly mona monica
  muhammad murray mustafa nadia nadine nancy naomi nasser nat natalie natasha nathan naveen neeraj neha neil
  nell niall niamh nick nico nicola nicole nigel nikhil nikki nikos nina nisha nitin noah noel noor nora
  norma norman oisin ola olga oliver olivia ollie omar omari orla oscar owen pablo paige pam pamela paolo
  patricia patrick paul paula pauline pawel pedro peggy pete peter petra phil philip philippa phoebe pierre
  piotr pippa polly pooja prakash pranav preeti priya priyanka quentin quinn rachel rafael rahul raj rajesh
  ralph ramesh ramon randy rashid raul ravi rebecca reece reggie renee rex reza rhiannon rhonda rhys ricardo
  richard rick ricky rishi rita riya robert roberto robin rodney roger rohan rohit roisin ron ronan rory
  rosa rosie ross rowan roy ruby rupert russell ruth ryan sabrina sachin sadie saeed sally salma sam
  samantha sameer samir samuel sana sandeep sandra sandy sanjay saoirse sara sarah sasha scott sean seb
  sebastian serena sergio seth shane shannon sharon shaun shauna shawn sheila shelley shirley shona shreya
  shruti sian siddharth simon simone sinead siobhan sneha sofia sofie sonia sonya sophie stacy stan stefan
  stella steph stephanie stephen steve steven stevie stuart sunil sunita suresh susan susie suzanne suzy
  sven swati sylvia tamara tammy tamsin tanvi tanya tara tariq tasha ted teresa terry tess tessa thabo
  thandi thea theo theresa thomas tilly tim tina tobias toby todd tom tomas tommy toni tony tracy travis
  trent trevor trish tristan troy tyler tyrone uma usman val valerie vanessa varun vera veronica vic vicky
  victor vijay vikas vikram vince vincent vinod vishal vivek vivian walter wanda warren wayne wei wendy wes
  whitney william xavier ximena yan yasmin yolanda youssef yuki yusuf yvonne zac zach zain zainab zara zoe
  zoya`)
