;; Festival settings for the narration. The voice's licence is in media/LICENSE-voice.txt.
(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (cons (list "-r" 0.85) hts_engine_params))

;; Words that the American lexicon lacks, or resolves to the wrong homograph or stress.
(lex.add.entry '("practise" nil (((p r ae k) 1) ((t ih s) 0))))
(lex.add.entry '("practised" nil (((p r ae k) 1) ((t ih s t) 0))))
(lex.add.entry '("putting" nil (((p uh) 1) ((t ih ng) 0))))
(lex.add.entry '("does" nil (((d ah z) 1))))
(lex.add.entry '("house" nil (((hh aw s) 1))))
(lex.add.entry '("every" nil (((eh) 1) ((v r iy) 0))))
(lex.add.entry '("detail" nil (((d iy) 1) ((t ey l) 0))))
(lex.add.entry '("sometimes" nil (((s ah m) 1) ((t ay m z) 0))))
(lex.add.entry '("upright" nil (((ah p) 1) ((r ay t) 0))))
